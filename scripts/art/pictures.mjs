const GREEN = '#3FD46B';
const INK = '#0B111B';

/**
 * The logo, a route from a dot to a square, centred on a 100 × 100 field.
 * @param {{ colour: string, scale: number, ground?: string, corner?: number }} look
 * @returns {string}
 */
function logo({ colour, scale, ground = 'none', corner = 0 }) {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
    <rect width="100" height="100" rx="${corner}" fill="${ground}"/>
    <g transform="translate(50 50) scale(${scale})" fill="none" stroke="${colour}" stroke-width="8">
      <circle cx="-19" cy="22" r="7"/>
      <path d="M-12 22H13a11 11 0 0 0 0-22H-13a11 11 0 0 1 0-22H12"/>
      <rect x="10" y="-32" width="20" height="20" rx="4" fill="${colour}" stroke="none"/>
    </g>
  </svg>`;
}

const STREETS = `M-200 50H800M-200 130H800M-200 210H800M-200 290H800M-200 370H800M-200 450H800M-200-30H800
  M20-200V600M110-200V600M200-200V600M290-200V600M380-200V600M470-200V600M560-200V600`;
const ROUTE = 'M170 290H272q18 0 18-18V228q0-18 18-18H410';

/** A made-up town with a ride under way, in the map's colours. What matters is near the centre, since it is cropped. */
const WELCOME = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 560 440">
  <rect width="560" height="440" fill="#EDF1ED"/>
  <g transform="rotate(-9 280 220) translate(-10 -22)" stroke-linecap="round" stroke-linejoin="round" fill="none">
    <path d="M200 130h90v80h-90zM380 290h180v80H380zM20 290h90v160H20zM470-30h90v80h-90z" fill="#D3EBD8"/>
    <path d="M-60 215C90 190 130 150 160 80S260-10 330-60M250 520c30-90 110-110 180-105s130-10 200-60"
      stroke="#D3E3F1" stroke-width="44"/>
    <path d="${STREETS}" stroke="#D9DEE4" stroke-width="15"/>
    <path d="${STREETS}" stroke="#FFF" stroke-width="12"/>
    <path d="${ROUTE}" stroke="${INK}" stroke-width="13"/>
    <path d="${ROUTE}" stroke="#37BE6A" stroke-width="8"/>
    <circle cx="410" cy="210" r="30" fill="${GREEN}" opacity=".25"/>
    <rect x="398" y="198" width="24" height="24" rx="6" fill="${INK}" stroke="#FFF" stroke-width="3"/>
    <rect x="406" y="206" width="8" height="8" rx="2" fill="#FFF"/>
    <g transform="translate(176 290)">
      <rect x="-31" y="-12" width="64" height="32" rx="13" fill="${INK}" opacity=".15"/>
      <path d="M10-18v36" stroke="${INK}" stroke-width="4"/>
      <rect x="-32" y="-15" width="64" height="30" rx="12" fill="${GREEN}" stroke="${INK}" stroke-width="2"/>
      <path d="M5-9l9-2q5 11 0 22l-9-2q2-9 0-18zM-17-8l-7-2q-3 10 0 20l7-2q-1-8 0-16z" fill="${INK}"/>
      <rect x="-14" y="-8" width="17" height="16" rx="3" fill="#FFF" opacity=".3"/>
    </g>
  </g>
</svg>`;

const TILE = logo({ colour: INK, scale: 1, ground: GREEN, corner: 24 });

/** @type {{ file: string, width: number, svg: string }[]} */
export const PICTURES = [
  { file: 'icon.png', width: 1024, svg: logo({ colour: INK, scale: 1, ground: GREEN }) },
  // Android masks this one to a shape of its choice, and keeps only the middle 61%.
  { file: 'adaptive-icon.png', width: 1024, svg: logo({ colour: INK, scale: 0.64 }) },
  { file: 'notification-icon.png', width: 96, svg: logo({ colour: '#FFF', scale: 1.35 }) },
  { file: 'logo.png', width: 96, svg: TILE },
  { file: 'welcome.webp', width: 840, svg: WELCOME },
];
