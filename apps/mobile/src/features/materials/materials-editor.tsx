import { observeMaterialNames, saveMaterials, setMaterialsPhoto, submitMaterials } from '@field-service/client';
import { areLinesComplete, LIMITS } from '@field-service/domain';
import Camera from 'lucide-react-native/icons/camera';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLive, usePhone } from '../../session';
import { Button, FieldError, goBack, layout, Row, Screen, type ScreenProps, Section, TextField } from '../../ui';
import { CameraSheet } from '../capture/camera-sheet';
import { SaveFailure, UnsavedGuard } from '../capture/save-failure';
import { CaptionedPicture } from '../evidence/evidence';
import { RemoveButton } from '../form/fields/evidence';
import { LineEditor, type TypedLine, toMaterialLine } from './line-editor';
import { MaterialsStanding } from './materials-standing';
import type { MaterialsWithPhoto } from './materials-summary';

type Typed = { lines: TypedLine[]; note: string };
/** What could not be written. Only `typing` leaves something on screen that the phone does not hold. */
type Failed = { action: 'typing' | 'submit' | 'removePhoto'; error: unknown };

const blankLine = (key: number): TypedLine => ({ key, name: '', qty: '', unit: '' });
const isFilled = ({ name, qty, unit }: TypedLine): boolean => `${name}${qty}${unit}`.trim() !== '';

function typedOf({ lines, note }: MaterialsWithPhoto): Typed {
  return {
    note,
    lines: lines.length > 0 ? lines.map((line, key) => ({ ...line, key, qty: String(line.qty) })) : [blankLine(0)],
  };
}

export function MaterialsEditor({
  sheet,
  heading,
}: {
  sheet: MaterialsWithPhoto;
  heading: Pick<ScreenProps, 'title' | 'subtitle'>;
}): ReactElement {
  const { t } = useTranslation('materials');
  const phone = usePhone();
  const names = useLive(observeMaterialNames);
  const [typed, setTyped] = useState(() => typedOf(sheet));
  const [tried, setTried] = useState(false);
  const [taking, setTaking] = useState(false);
  const [failed, setFailed] = useState<Failed | null>(null);
  const { lines } = typed;

  function save(next = typed): Promise<boolean> {
    setTyped(next);
    return saveMaterials(phone, sheet.id, {
      note: next.note,
      lines: next.lines.filter(isFilled).map(toMaterialLine),
    }).then(
      () => {
        setFailed(null);
        return true;
      },
      (error: unknown) => {
        setFailed({ action: 'typing', error });
        return false;
      },
    );
  }

  async function submit(): Promise<void> {
    const filled = lines.filter(isFilled);
    setTried(true);
    const saved = await save({ ...typed, lines: filled.length > 0 ? filled : [blankLine(0)] });
    if (saved && areLinesComplete(filled.map(toMaterialLine)))
      await submitMaterials(phone, sheet.id).then(goBack, (error: unknown) => setFailed({ action: 'submit', error }));
  }

  async function removePhoto(): Promise<void> {
    if (await save())
      await setMaterialsPhoto(phone, sheet.id, null).catch((error: unknown) =>
        setFailed({ action: 'removePhoto', error }),
      );
  }

  const setLines = (next: TypedLine[]): void => void save({ ...typed, lines: next });
  const incomplete = tried && !areLinesComplete(lines.filter(isFilled).map(toMaterialLine));
  return (
    <Screen
      {...heading}
      onBack={goBack}
      footer={
        <View style={[layout.fill, layout.stack]}>
          {failed && (
            <SaveFailure error={failed.error} onRetry={{ typing: save, submit, removePhoto }[failed.action]} />
          )}
          {incomplete && <FieldError message={t('incomplete')} />}
          <Button label={t('form:review.submit')} onPress={submit} />
        </View>
      }
    >
      <MaterialsStanding sheet={sheet} />
      {lines.map((line, index) => (
        <LineEditor
          key={line.key}
          line={line}
          number={index + 1}
          known={names.state === 'ready' ? names.value : []}
          showsFaults={tried && (isFilled(line) || lines.length === 1)}
          onChange={(changed) => setLines(lines.map((other) => (other === line ? changed : other)))}
          onRemove={() => setLines(lines.filter((other) => other !== line))}
        />
      ))}
      <Row>
        <Button
          kind="secondary"
          icon={Plus}
          label={t('addLine')}
          disabled={lines.length >= LIMITS.materialLines}
          onPress={() => setTyped({ ...typed, lines: [...lines, blankLine((lines.at(-1)?.key ?? 0) + 1)] })}
        />
      </Row>
      <Section title={t('form:optional')}>
        <Row>
          {sheet.photo && <CaptionedPicture file={sheet.photo} label={t('photo')} />}
          <View style={layout.row}>
            <Button
              kind="secondary"
              icon={Camera}
              label={t(sheet.photo ? 'form:photo.retake' : 'form:photo.add')}
              style={layout.fill}
              onPress={() => setTaking(true)}
            />
            {sheet.photo && <RemoveButton onRemove={removePhoto} />}
          </View>
        </Row>
        <Row>
          <TextField
            multiline
            label={t('note')}
            value={typed.note}
            maxLength={LIMITS.textLength}
            onChangeText={(note) => save({ ...typed, note })}
          />
        </Row>
      </Section>
      {taking && (
        <CameraSheet
          title={t('photo')}
          onCapture={(photo) => setMaterialsPhoto(phone, sheet.id, photo)}
          onClose={() => setTaking(false)}
        />
      )}
      <UnsavedGuard unsaved={failed?.action === 'typing'} />
    </Screen>
  );
}
