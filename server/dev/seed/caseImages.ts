const SHADE_TABS = [
  { label: 'A1', color: '#F6EFDD' },
  { label: 'A2', color: '#F0E4C6' },
  { label: 'A3', color: '#E8D7AE' },
  { label: 'A3.5', color: '#DFC897' },
];

export function drawShadeGuide(): string {
  const tabs = SHADE_TABS.map(
    ({ label, color }, index) => `
      <g transform="translate(${110 + index * 140} 90)">
        <rect x="-14" y="130" width="28" height="150" rx="6" fill="#B9C0C4"/>
        <path d="M-48 10 Q0 -8 48 10 Q54 120 0 160 Q-54 120 -48 10Z" fill="${color}"/>
        <text y="330" font-family="sans-serif" font-size="32" text-anchor="middle" fill="#FFFFFF">${label}</text>
      </g>`,
  );
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="640" height="480">
      <rect width="640" height="480" fill="#3C4A52"/>${tabs.join('')}
    </svg>`;
}

export function drawPanoramicRadiograph(): string {
  const teeth = Array.from({ length: 14 }, (_, index) => {
    const offset = index - 6.5;
    const width = 15 + Math.abs(offset);
    const outline = `M${-width} 8 Q0 0 ${width} 8 Q${width + 4} 45 10 60 Q0 160 -10 60 Q${-width - 4} 45 ${-width} 8Z`;
    return `
      <g transform="translate(${400 + offset * 46} ${235 - offset * offset * 1.2}) rotate(${-offset * 2})" fill="#DDE2E4">
        <path d="${outline}"/><path d="${outline}" transform="scale(1 -1)"/>
      </g>`;
  });
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="800" height="440">
      <rect width="800" height="440" fill="#111518"/>
      <path d="M20 60 Q40 400 400 410 Q760 400 780 60 Q400 130 20 60Z" fill="#4A5257"/>${teeth.join('')}
    </svg>`;
}
