// Drawings that replace photographs of an organisation's rooms.
import type { OrganisationType } from '../../src/shared/roles.js';
import { repeatShape } from './repeatShape.js';

export interface Palette {
  wall: string;
  floor: string;
  accent: string;
}

const TOOTH_PATH =
  'M-34-38c12-8 22 2 34 2s22-10 34-2c18 14 6 38 0 52-4 12-4 34-14 34S12 14 0 14s-10 34-20 34-10-22-14-34c-6-14-18-38 0-52z';

function drawTooth(x: number, y: number, scale: number): string {
  return `<path d="${TOOTH_PATH}" fill="#fff" transform="translate(${x} ${y}) scale(${scale})"/>`;
}

const WINDOW = `
  <rect x="60" y="130" width="190" height="210" rx="6" fill="#cfeaf7" stroke="#fff" stroke-width="12"/>
  <path d="M155 130v210M60 235h190" stroke="#fff" stroke-width="8"/>`;

const PLANT = `
  <path d="M860 440c-60-40-60-110-50-140 30 30 50 70 50 140 0-80 10-140 30-170 20 60 0 130-30 170z" fill="#4f9d69"/>
  <path d="M825 430h70l-10 80h-50z" fill="#fff"/>`;

const RECEPTION = `
  <circle cx="520" cy="205" r="72" fill="currentColor"/>${drawTooth(520, 203, 0.95)}
  <rect x="610" y="290" width="80" height="52" rx="5" fill="#37474f"/>
  <rect x="310" y="360" width="420" height="160" rx="10" fill="#fff"/>
  <rect x="290" y="342" width="460" height="24" rx="10" fill="#b98b5e"/>
  <rect x="310" y="410" width="420" height="22" fill="currentColor"/>`;

const WORKROOMS: Record<OrganisationType, string> = {
  clinic: `
    <path d="M700 0v110l-170 50" fill="none" stroke="#b0bec5" stroke-width="14" stroke-linejoin="round"/>
    <ellipse cx="510" cy="170" rx="58" ry="22" fill="#fff" transform="rotate(18 510 170)"/>
    <path d="M480 400h90l50 120H430z" fill="#eceff1"/>
    <path d="M360 290l110 100h130l130 50" fill="none" stroke="currentColor" stroke-width="52" stroke-linecap="round" stroke-linejoin="round"/>
    <circle cx="322" cy="250" r="26" fill="currentColor"/>`,
  lab: `
    <path d="M320 390v130M740 390v130" stroke="#90a4ae" stroke-width="16"/>
    <rect x="290" y="366" width="480" height="26" rx="8" fill="#fff"/>
    <rect x="590" y="196" width="160" height="170" rx="14" fill="currentColor"/>
    <rect x="615" y="222" width="110" height="96" rx="8" fill="#263238"/>${drawTooth(670, 268, 0.6)}
    ${repeatShape(3, index => `${drawTooth(355 + index * 80, 318, 0.55)}<rect x="${323 + index * 80}" y="334" width="64" height="32" rx="10" fill="#e59a9a"/>`)}`,
  imaging: `
    <rect x="300" y="150" width="460" height="270" rx="14" fill="#1b262c" stroke="currentColor" stroke-width="12"/>
    ${repeatShape(7, index => drawTooth(368 + index * 54, 336 - (index - 3) ** 2 * 3, 0.58))}
    ${repeatShape(7, index => drawTooth(368 + index * 54, 268 - (index - 3) ** 2 * 3, -0.58))}`,
  store: `
    <rect x="300" y="120" width="460" height="390" rx="8" fill="#fff"/>
    ${repeatShape(3, row => `<rect x="300" y="${232 + row * 120}" width="460" height="12" fill="#b0bec5"/>`)}
    ${repeatShape(15, index => `<rect x="${322 + (index % 5) * 86}" y="${160 + Math.floor(index / 5) * 120}" width="70" height="72" rx="6" fill="${index % 4 ? 'currentColor' : '#f2b15c'}"/>`)}`,
  academy: `
    <rect x="330" y="120" width="400" height="220" rx="10" fill="currentColor"/>${drawTooth(430, 226, 1.3)}
    <path d="M530 185h150M530 230h150M530 275h100" stroke="#fff" stroke-width="14" stroke-linecap="round"/>
    ${repeatShape(5, index => `<rect x="${180 + index * 125}" y="410" width="95" height="130" rx="22" fill="#455a64"/>`)}`,
};

function drawRoom(furniture: string, { wall, floor, accent }: Palette): string {
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="960" height="600" color="${accent}">
      <rect width="960" height="600" fill="${wall}"/>
      <rect y="470" width="960" height="130" fill="${floor}"/>
      ${WINDOW}${PLANT}${furniture}
    </svg>`;
}

export function drawRooms(type: OrganisationType, palette: Palette) {
  return [
    { name: 'workroom.jpg', svg: drawRoom(WORKROOMS[type], palette) },
    { name: 'reception.jpg', svg: drawRoom(RECEPTION, palette) },
  ];
}
