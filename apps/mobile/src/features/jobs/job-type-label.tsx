import type { JobType } from '@field-service/domain';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Handshake from 'lucide-react-native/icons/handshake';
import Package from 'lucide-react-native/icons/package';
import PaintRoller from 'lucide-react-native/icons/paint-roller';
import Plug from 'lucide-react-native/icons/plug';
import Ruler from 'lucide-react-native/icons/ruler';
import Tag from 'lucide-react-native/icons/tag';
import Truck from 'lucide-react-native/icons/truck';
import Wrench from 'lucide-react-native/icons/wrench';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { type Glyph, Icon, layout, size, Text } from '../../ui';

const PICTURES: Record<JobType, Glyph> = {
  recce: Ruler,
  installation: Plug,
  deployment: Handshake,
  amc: Wrench,
  changeover: Tag,
  refurbishment: PaintRoller,
  relocation: Truck,
  replacement: ArrowLeftRight,
};

/** A type has a picture beside its name, so that a list can be skimmed without reading. Null stands for materials. */
export const JobTypeLabel = memo(function JobTypeLabel({
  jobType,
  note,
}: {
  jobType: JobType | null;
  note?: string;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[layout.row, layout.shrink]}>
      <Icon glyph={jobType ? PICTURES[jobType] : Package} color="ink" size={size.smallIcon} />
      <Text variant="strong" color="ink" style={layout.shrink}>
        {[t(jobType ? `jobType.${jobType}` : 'tabs.materials'), note].filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
});
