import { LIMITS, offsetM } from '@field-service/domain';
import type { ReactElement } from 'react';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import type { Places } from '../../platform/map-view';
import { useColors } from '../../ui';

const WIDTH = 320;
const HEIGHT = 160;
const MARGIN = 26;
const PIN = 'M0 0C-3-7-9-10-9-17a9 9 0 0 1 18 0C9-10 3-7 0 0z';

/** The outlet, its off-site ring and the captured position, to scale and with north up. */
export function PlaceDrawing({ pin, fix }: Places): ReactElement {
  const { desk, ink, wash, quiet, sheet, tones } = useColors();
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
      {pin && (
        <Circle cx={x} cy={y} r={ring * scale} fill={wash} stroke={ink} strokeWidth={1.5} strokeDasharray="5 4" />
      )}
      {pin && fix && <Line x1={x} y1={y} x2={fixX} y2={fixY} stroke={quiet} strokeWidth={1.5} />}
      {pin && <Path d={PIN} transform={`translate(${x} ${y})`} fill={ink} />}
      {fix && (
        <Circle cx={fixX} cy={fixY} r={6} fill={tones[offSite ? 'bad' : 'good'].text} stroke={sheet} strokeWidth={2} />
      )}
    </Svg>
  );
}
