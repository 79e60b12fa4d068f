import { repeatShape } from './repeatShape.js';

/** SVG shapes on a canvas of 100 by 100, filled with the product's colour where they set none. */
const SHAPES = {
  glove: `
    <g stroke="currentColor" stroke-width="8" stroke-linecap="round">
      <path d="M39 50 36 25M48 48 47 18M56 48 58 21M63 52 68 31M39 63 25 49"/>
    </g>
    <path d="M35 46h32v16q0 6-5 10v8H40v-8q-5-4-5-10z"/>
    <rect x="38" y="78" width="26" height="6" rx="3" opacity=".7"/>`,
  mask: `
    <path d="M27 39C6 31 6 69 27 62M73 39c21-8 21 30 0 23" fill="none" stroke="#9aa7ab" stroke-width="1.5"/>
    <path d="M26 37q24-9 48 0v27q-24 14-48 0z"/>
    <path d="M32 44q18-4 36 0M32 52h36M32 59q18 6 36 0" fill="none" stroke="#fff" stroke-width="1.5"/>`,
  syringe: `
    <g transform="rotate(-40 50 50)">
      <rect x="16" y="47.5" width="18" height="5" fill="#9aa7ab"/>
      <rect x="11" y="41" width="6" height="18" rx="2" fill="#2c3538"/>
      <rect x="31" y="43" width="46" height="14" rx="2" fill="#2c3538"/>
      <rect x="40" y="43" width="22" height="14" fill="#fff"/>
      <rect x="44" y="48" width="14" height="4" rx="2"/>
      <rect x="73" y="42" width="15" height="16" rx="3"/>
    </g>`,
  bottle: `
    <path d="M47 14h6l3 20H44z" fill="#2c3538"/>
    <rect x="40" y="32" width="20" height="9" rx="2" fill="#2c3538"/>
    <rect x="33" y="40" width="34" height="45" rx="7"/>
    <rect x="33" y="53" width="34" height="21" fill="#fff"/>
    <path d="M40 60h20M40 67h12" stroke="currentColor" stroke-width="3" stroke-linecap="round"/>`,
  pouch: `
    <path d="M29 18h42l4 66H25z"/>
    <rect x="28" y="16" width="44" height="7" rx="1" fill="#2c3538"/>
    <circle cx="50" cy="49" r="14" fill="#fff"/>
    <path d="M43 55v-6a7 7 0 0 1 14 0v6" fill="none" stroke="currentColor" stroke-width="4" stroke-linecap="round"/>
    <path d="M38 73h24" stroke="#fff" stroke-width="3" stroke-linecap="round"/>`,
  burs: `${repeatShape(
    5,
    index => `
      <g transform="translate(${28 + index * 11} 0)">
        <rect x="-1.5" y="34" width="3" height="36" fill="#9aa7ab"/>
        <ellipse cy="31" rx="3" ry="${3 + index * 2}" fill="#566468"/>
        <rect x="-1.5" y="50" width="3" height="4"/>
      </g>`,
  )}<rect x="19" y="66" width="62" height="18" rx="4"/>`,
  files: repeatShape(
    4,
    index => `
      <g transform="translate(${29 + index * 14} 0)">
        <path d="M-1.2 38h2.4L0 84z" fill="#566468"/>
        <rect x="-4" y="17" width="8" height="23" rx="3.5" opacity="${1 - index * 0.18}"/>
        <rect x="-3" y="47" width="6" height="2.5" rx="1" fill="#2c3538"/>
      </g>`,
  ),
  box: `
    <path d="M18 42 34 28h50L68 42z" opacity=".55"/>
    <path d="M68 42 84 28v40L68 83z" opacity=".8"/>
    <rect x="18" y="42" width="50" height="41"/>
    <rect x="25" y="52" width="36" height="21" rx="3" fill="#fff"/>
    <path d="M31 59h24M31 66h14" stroke="currentColor" stroke-width="3" stroke-linecap="round"/>`,
};

export type ProductShape = keyof typeof SHAPES;

export function drawProduct(shape: ProductShape, color: string): string {
  return `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="600" height="600">
      <rect width="100" height="100" fill="#fff"/>
      <rect width="100" height="100" fill="${color}" opacity=".14"/>
      <ellipse cx="50" cy="82" rx="28" ry="3" opacity=".08"/>
      <g transform="translate(5 5) scale(.9)" fill="${color}" color="${color}">${SHAPES[shape]}</g>
    </svg>`.trim();
}
