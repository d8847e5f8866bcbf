import sharp from 'sharp';

/** A busy picture that follows from `seed`, seen from `shift` pixels to the side. */
export function scene(seed: number, { shift = 0, width = 1280, light = 1 } = {}): Promise<Buffer> {
  let state = seed * 7919 + 13;
  const next = (below: number) => {
    state = (state * 48271) % 2147483647;
    return state % below;
  };
  const things = Array.from({ length: 160 }, (_, index) => {
    const side = index < 12 ? 500 : 110;
    return `<rect x="${next(1400) - 100}" y="${next(1000) - 50}" width="${20 + next(side)}" height="${20 + next(side)}" fill="hsl(${next(360)},55%,${12 + next(76)}%)"/>`;
  });
  const svg = `<svg width="${width}" height="${width * 0.75}" viewBox="${shift} 0 1280 960"><rect x="-200" width="1800" height="960" fill="#999"/>${things.join('')}</svg>`;
  return sharp(Buffer.from(svg)).linear(light, 0).jpeg({ quality: 85 }).toBuffer();
}
