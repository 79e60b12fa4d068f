const MOLAR =
  'M-95 0C-110-70-80-120-50-112C-30-108-20-96 0-96C20-96 30-108 50-112C80-120 110-70 95 0C88 70 92 190 58 262C46 280 32 272 30 250C26 180 24 96 0 96C-24 96-28 180-44 250C-50 272-66 278-72 258C-92 190-86 70-95 0Z';
const PULP = 'M-58 240C-56 140-56 70-36 10Q0 34 36 10C56 70 56 140 46 244';
const FILLING = 'M-44-108Q0-88 44-108L34-52Q0-40-34-52Z';

/** Draws a schematic periapical X-ray of three lower molars, the middle one filled. */
export function drawPeriapicalRadiograph({
  hasRootFilling,
}: {
  hasRootFilling: boolean;
}): string {
  const teeth = [230, 450, 670].map((x, index) => {
    const isTreated = index === 1;
    const pulpColour = isTreated && hasRootFilling ? '#f4f4f4' : '#4a4a4a';
    return `
      <g transform="translate(${x} ${250 + index * 12}) rotate(${index * 3 - 3})">
        <path d="${MOLAR}" fill="url(#tooth)" stroke="#222" stroke-width="5"/>
        <path d="${PULP}" fill="none" stroke="${pulpColour}" stroke-width="13" stroke-linecap="round" stroke-linejoin="round"/>
        ${isTreated ? `<path d="${FILLING}" fill="#fff"/>` : ''}
      </g>`;
  });
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="900" height="680">
      <linearGradient id="tooth" x2="0" y2="1">
        <stop stop-color="#dedede"/><stop offset="0.35" stop-color="#a9a9a9"/><stop offset="1" stop-color="#858585"/>
      </linearGradient>
      <filter id="edge"><feGaussianBlur stdDeviation="3"/></filter>
      <filter id="bone"><feGaussianBlur stdDeviation="18"/></filter>
      <rect width="900" height="680" fill="#0c0c0c"/>
      <path d="M-60 300Q450 280 960 350V740H-60Z" fill="#555" filter="url(#bone)"/>
      <g filter="url(#edge)">${teeth.join('')}</g>
    </svg>`;
}
