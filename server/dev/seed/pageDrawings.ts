interface Smile {
  toothColor: string;
  /** The space between the upper central incisors, in pixels. */
  gapWidth: number;
}

interface Portrait {
  backgroundColor: string;
  skinColor: string;
  hairColor: string;
  hasLongHair: boolean;
}

// From the midline outwards.
const TEETH = [
  { x: 0, width: 78, height: 104 },
  { x: 80, width: 60, height: 90 },
  { x: 142, width: 50, height: 90 },
  { x: 194, width: 38, height: 72 },
  { x: 234, width: 30, height: 54 },
];

const MOUTH_PATH =
  'M-300 240C-170 205 170 205 300 240C210 450 -210 450 -300 240Z';

export function drawSmile({ toothColor, gapWidth }: Smile): string {
  const lowerTeeth = TEETH.map(
    (_tooth, index) =>
      `<rect x="${index * 45}" y="${342 - index * 4}" width="44" height="70" rx="12"/>`,
  );
  const upperTeeth = TEETH.map(
    ({ x, width, height }) =>
      `<rect x="${x + gapWidth / 2}" y="226" width="${width}" height="${height}" rx="${width / 3.5}"/>`,
  );
  const quadrants = [...lowerTeeth, ...upperTeeth].join('');
  return `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600" viewBox="-400 0 800 600">
    <rect x="-400" width="800" height="600" fill="#e6b694"/>
    <path fill="#c4666b" d="M-330 234C-200 180 -90 130 0 166C90 130 200 180 330 234C250 550 -250 550 -330 234Z"/>
    <clipPath id="mouth"><path d="${MOUTH_PATH}"/></clipPath>
    <g clip-path="url(#mouth)">
      <path fill="#47191f" d="${MOUTH_PATH}"/>
      <rect x="-270" y="200" width="540" height="52" fill="#e58d96"/>
      <g fill="${toothColor}" stroke="#00000022" stroke-width="2">
        ${quadrants}<g transform="scale(-1 1)">${quadrants}</g>
      </g>
    </g>
  </svg>`;
}

export function drawPortrait({
  backgroundColor,
  skinColor,
  hairColor,
  hasLongHair,
}: Portrait): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="480" height="480" viewBox="-120 0 240 240">
    <rect x="-120" width="240" height="240" fill="${backgroundColor}"/>
    <rect x="-53" y="36" width="106" height="${hasLongHair ? 160 : 90}" rx="48" fill="${hairColor}"/>
    <path fill="#ffffff" d="M-92 240C-92 190 -60 176 -22 170H22C60 176 92 190 92 240Z"/>
    <path fill="#00777a" d="M-30 171H30L12 240H-12Z"/>
    <path fill="${skinColor}" d="M-17 140H17V172L0 192L-17 172Z"/>
    <ellipse cy="106" rx="43" ry="52" fill="${skinColor}"/>
    <path fill="${hairColor}" d="M-46 98C-50 36 50 36 46 98C36 84 28 76 22 68C0 82 -28 80 -46 98Z"/>
    <circle cx="-16" cy="106" r="4" fill="#2b1d18"/><circle cx="16" cy="106" r="4" fill="#2b1d18"/>
    <path fill="#ffffff" stroke="#a8504f" stroke-width="2.5" stroke-linejoin="round" d="M-16 128H16C12 144 -12 144 -16 128Z"/>
  </svg>`;
}
