// Makes the icons and the splash image from mobile/assets/mark.svg: npx tsx scripts/draw-icons.ts
import sharp from 'sharp';

const GROUND = '#FFF8E7';
const CLEAR = '#00000000';

async function draw(file: string, size: number, markShare: number, ground: string): Promise<void> {
  const mark = await sharp('mobile/assets/mark.svg', { density: 600 })
    .resize(Math.round(size * markShare))
    .toBuffer();
  await sharp({ create: { width: size, height: size, channels: 4, background: ground } })
    .composite([{ input: mark }])
    .png({ palette: true })
    .toFile(`mobile/${file}`);
}

void Promise.all([
  draw('assets/icon.png', 1024, 0.7, GROUND),
  // Android masks an adaptive icon to its middle two thirds.
  draw('assets/adaptive-icon.png', 1024, 0.46, CLEAR),
  draw('assets/splash.png', 512, 1, CLEAR),
  draw('public/icon.png', 512, 0.7, GROUND),
  draw('assets/favicon.png', 96, 1, CLEAR),
]);
