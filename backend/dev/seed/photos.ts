/** Draws the demo's photos and uploads them. */
import sharp from 'sharp';

import type { MemberContext } from '../../src/services/context.js';
import { uploadMedia } from '../../src/services/media/uploadMedia.js';

const BACKDROP = `
  <rect width="800" height="600" fill="#CBD5E1"/>
  <path d="M100 0v430M250 0v430M400 0v430M550 0v430M700 0v430" stroke="#B6C2D2" stroke-width="6"/>
  <rect y="430" width="800" height="170" fill="#64748B"/>
  <path d="M0 565h800" stroke="#FACC15" stroke-width="12" stroke-dasharray="70 40"/>`;

function drawWheel(x: number): string {
  return `<circle cx="${x}" cy="465" r="36" fill="#94A3B8" stroke="#111827" stroke-width="32"/>`;
}

function drawBox(x: number, y: number): string {
  return `
    <rect x="${x}" y="${y}" width="140" height="110" rx="4" fill="#C99A5B"/>
    <rect x="${x + 60}" y="${y}" width="20" height="110" fill="#E4C590"/>
    <rect x="${x + 12}" y="${y + 70}" width="36" height="26" fill="#F8FAFC"/>`;
}

const SCENES = {
  forklift: `
    <path d="M230 340V170h150l60 170" fill="none" stroke="#1F2937" stroke-width="16"/>
    <path d="M270 260v70h70" fill="none" stroke="#374151" stroke-width="26"/>
    <rect x="130" y="330" width="350" height="130" rx="28" fill="#F59E0B"/>
    <path d="M500 110v360h200" fill="none" stroke="#1F2937" stroke-width="20"/>
    ${drawBox(535, 350)}${drawBox(535, 236)}${drawWheel(210)}${drawWheel(410)}`,
  van: `
    <path d="M90 190h440l90 130 90 30v110H90z" fill="#F8FAFC"/>
    <path d="M450 220h65l68 100H450z" fill="#38BDF8"/>
    <rect x="90" y="350" width="580" height="24" fill="#2563EB"/>
    <rect x="680" y="365" width="30" height="26" fill="#FDE68A"/>
    ${drawWheel(210)}${drawWheel(580)}`,
  racking: `
    <path d="M110 40v470M690 40v470" stroke="#1D4ED8" stroke-width="22"/>
    <path d="M110 180h580M110 335h580M110 490h580" stroke="#EA580C" stroke-width="20"/>
    ${drawBox(150, 60)}${drawBox(330, 60)}${drawBox(150, 215)}${drawBox(510, 215)}
    ${drawBox(150, 370)}${drawBox(330, 370)}${drawBox(510, 370)}`,
  thermometer: `
    <rect x="310" y="50" width="180" height="360" rx="24" fill="#F8FAFC"/>
    <path d="M400 95v240" stroke="#CBD5E1" stroke-width="30" stroke-linecap="round"/>
    <path d="M450 100v200" stroke="#334155" stroke-width="30" stroke-dasharray="4 20"/>
    <path d="M400 250v90" stroke="#0EA5E9" stroke-width="18"/>
    <circle cx="400" cy="350" r="34" fill="#0EA5E9"/>`,
};

export type PhotoScene = keyof typeof SCENES;

/** Returns the photo's mediaKey. */
export async function uploadDemoPhoto(context: MemberContext, scene: PhotoScene): Promise<string> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">${BACKDROP}${SCENES[scene]}</svg>`;
  const photo = await sharp(Buffer.from(svg)).jpeg().toBuffer();
  const { mediaKey } = await uploadMedia(context, photo, { source: 'camera' });
  return mediaKey;
}
