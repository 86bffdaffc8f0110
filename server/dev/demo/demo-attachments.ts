import sharp from 'sharp';

export interface DemoFile {
  name: string;
  content: Buffer;
}

function drawCarton(x: number, y: number): string {
  return `
    <rect x="${x}" y="${y}" width="216" height="146" rx="4" fill="#C89B63" stroke="#9C7340" stroke-width="4"/>
    <rect x="${x + 92}" y="${y}" width="32" height="50" fill="#E4C79A"/>
    <rect x="${x + 18}" y="${y + 86}" width="76" height="42" rx="3" fill="#F8F6F0"/>
    <path d="M${x + 26} ${y + 107}h60" stroke="#39424E" stroke-width="24" stroke-dasharray="3 3 6 2 2 4"/>`;
}

export async function drawPalletPhoto(): Promise<DemoFile> {
  const cartons = [150, 372, 594].flatMap((x) => [110, 260, 410].map((y) => drawCarton(x, y)));
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="960" height="720">
      <rect width="960" height="720" fill="#C9D3DC"/>
      <path d="M0 270h960" stroke="#BAC6D1" stroke-width="540" stroke-dasharray="12 68"/>
      <rect y="540" width="960" height="180" fill="#8D97A1"/>
      <rect y="676" width="960" height="14" fill="#E9C33F"/>
      <ellipse cx="480" cy="634" rx="400" ry="20" fill="#6F7983"/>
      ${cartons.join('')}
      <path d="M130 568h700M130 624h700" stroke="#A9793F" stroke-width="20"/>
      <path d="M140 596h80M440 596h80M740 596h80" stroke="#855B2B" stroke-width="36"/>
      <path d="M320 108v470M770 108v470" stroke="#2563EB" stroke-width="12"/>
    </svg>`;
  return { name: 'Pallet.jpg', content: await sharp(Buffer.from(svg)).jpeg().toBuffer() };
}

export const BLADE_DATA_SHEET: DemoFile = {
  name: 'Blade data sheet.csv',
  content: Buffer.from(
    [
      'Diameter (mm),Bore (mm),Teeth,Kerf (mm),Max RPM,Use',
      '184,16,24,1.8,8300,Framing',
      '184,16,40,1.8,8300,General purpose',
      '184,16,60,1.6,8300,Fine finish',
    ].join('\n'),
  ),
};

export const MATERIAL_LIST: DemoFile = {
  name: 'Quarry Road materials.txt',
  content: Buffer.from('12 boxes of deck screws\n4 cordless drills\n30 joist hangers\n'),
};
