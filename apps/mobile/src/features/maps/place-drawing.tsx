import { LIMITS, offsetM } from '@field-service/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Circle, Line, Path, Text } from 'react-native-svg';
import type { Places } from '../../platform/map-view';
import { typeface, useColors } from '../../ui';

const WIDTH = 320;
const HEIGHT = 160;
const MARGIN = 26;
const PIN = 'M0 0C-3-7-9-10-9-17a9 9 0 0 1 18 0C9-10 3-7 0 0z';
/** Squared paper. It runs past the drawing, to fill a frame of any width. */
const GRID = Array.from({ length: 120 }, (_, line) => `M${20 * line - 1040} -80v320M-1040 ${20 * line - 80}h2400`).join(
  '',
);

/** The outlet, its off-site ring and the captured position, to scale and with north up. */
export function PlaceDrawing({ pin, fix }: Places): ReactElement {
  const { t } = useTranslation('jobs');
  const { desk, rule, ink, wash, quiet, sheet, tones } = useColors();
  const { east, north } = pin && fix ? offsetM(pin, fix) : { east: 0, north: 0 };
  const ring = LIMITS.offSiteM;
  const [left, right, bottom, top] = [
    Math.min(-ring, east),
    Math.max(ring, east),
    Math.min(-ring, north),
    Math.max(ring, north),
  ];
  const scale = Math.min((WIDTH - MARGIN) / (right - left), (HEIGHT - MARGIN) / (top - bottom));
  const [x, y] = [WIDTH / 2 - ((left + right) / 2) * scale, HEIGHT / 2 + ((bottom + top) / 2) * scale];
  const [fixX, fixY] = [x + east * scale, y - north * scale];
  const offSite = Math.hypot(east, north) > ring;
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`} style={{ backgroundColor: desk }}>
      <Path d={GRID} stroke={rule} strokeWidth={0.5} />
      {pin && (
        <Circle cx={x} cy={y} r={ring * scale} fill={wash} stroke={ink} strokeWidth={1.5} strokeDasharray="5 4" />
      )}
      {pin && fix && <Line x1={x} y1={y} x2={fixX} y2={fixY} stroke={quiet} strokeWidth={1.5} />}
      {pin && <Path d={PIN} transform={`translate(${x} ${y})`} fill={ink} />}
      {pin && <Circle cx={x} cy={y - 17} r={3.5} fill={sheet} />}
      {pin && !offSite && (
        <Text x={x + ring * scale + 6} y={y + 5} fill={quiet} fontSize={14} {...typeface}>
          {t('map.ring', { ring })}
        </Text>
      )}
      {fix && (
        <Circle cx={fixX} cy={fixY} r={6} fill={tones[offSite ? 'bad' : 'good'].text} stroke={sheet} strokeWidth={2} />
      )}
    </Svg>
  );
}
