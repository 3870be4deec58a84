import { Circle, G, Path, Rect } from 'react-native-svg';

function drawLine(path, stroke, strokeWidth = 4) {
  return (
    <Path
      d={path}
      fill="none"
      stroke={stroke}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

/** Each motif takes `theme.colors` and is centred on (80, 80) of a 160 × 150 view box. */
export const ILLUSTRATION_MOTIFS = {
  box: ({ accent, accentLight, accentDark, brand }) => (
    <G>
      <Path d="M80 44l40 17-40 17-40-17z" fill={accentLight} />
      <Path d="M40 61l40 17v44l-40-18z" fill={accent} />
      <Path d="M120 61L80 78v44l40-18z" fill={accentDark} />
      <Path d="M56 54.2l9-3.8 40 17v19l-9 4V71.2z" fill={brand} />
    </G>
  ),
  search: ({ accent, accentLight, brand, white }) => (
    <G>
      {drawLine('M95 96l19 19', brand, 12)}
      <Circle cx={74} cy={75} r={28} fill={white} stroke={accent} strokeWidth={9} />
      {drawLine('M59 74a15 15 0 0 1 14-14', accentLight, 5)}
    </G>
  ),
  offline: ({ accent, accentLight, brand }) => (
    <G>
      <Circle cx={101} cy={68} r={15} fill={accentLight} />
      <Path d="M56 106a19 19 0 0 1-3-37.7 26 26 0 0 1 50 3.7 17 17 0 0 1 2 34z" fill={accent} />
      {drawLine('M70 74l18 18M88 74L70 92', brand, 6)}
    </G>
  ),
  error: ({ accent, brand }) => (
    <G>
      <Path
        d="M80 46l34 59H46z"
        fill={accent}
        stroke={accent}
        strokeWidth={12}
        strokeLinejoin="round"
      />
      {drawLine('M80 65v20M80 98v.1', brand, 7)}
    </G>
  ),
  done: ({ accent, accentDark, brand, white }) => (
    <G>
      <Rect x={48} y={45} width={64} height={78} rx={10} fill={accent} />
      <Rect x={55} y={53} width={50} height={63} rx={5} fill={white} />
      <Rect x={66} y={39} width={28} height={17} rx={6} fill={accentDark} />
      {drawLine('M67 87l10 10 17-21', brand, 7)}
    </G>
  ),
  chat: ({ accent, brand, brandDeep, white }) => (
    <G>
      <Path
        d="M50 46h38a12 12 0 0 1 12 12v18a12 12 0 0 1-12 12H60l-14 11V87a12 12 0 0 1-8-11V58a12 12 0 0 1 12-12z"
        fill={brand}
      />
      {drawLine('M52 61h34M52 72h16', white)}
      <Path
        d="M84 76h28a11 11 0 0 1 11 11v13a11 11 0 0 1-8 10v11l-13-10H84a11 11 0 0 1-11-11V87a11 11 0 0 1 11-11z"
        fill={accent}
      />
      {drawLine('M87 94h.1M98 94h.1M109 94h.1', brandDeep, 6)}
    </G>
  ),
  bell: ({ accent, accentLight, accentDark, brand }) => (
    <G>
      <Circle cx={80} cy={110} r={11} fill={brand} />
      <Circle cx={80} cy={45} r={6} fill={accentDark} />
      <Path d="M53 98V74a27 27 0 0 1 54 0v24z" fill={accent} />
      <Rect x={44} y={96} width={72} height={12} rx={6} fill={accentDark} />
      {drawLine('M64 76a16 16 0 0 1 10-16', accentLight, 5)}
    </G>
  ),
  van: ({ accent, accentDark, brand, white }) => (
    <G>
      <Path d="M90 66h18l16 20v13a5 5 0 0 1-5 5H90z" fill={accentDark} />
      <Rect x={36} y={54} width={59} height={50} rx={6} fill={accent} />
      <Path d="M99 72h7l11 14H99z" fill={white} />
      {drawLine('M48 71h28M48 82h16', brand, 5)}
      <Circle cx={56} cy={105} r={8} fill={white} stroke={brand} strokeWidth={7} />
      <Circle cx={106} cy={105} r={8} fill={white} stroke={brand} strokeWidth={7} />
    </G>
  ),
  pin: ({ accent, accentDark, brand, white }) => (
    <G>
      {drawLine('M60 123h40', brand, 6)}
      <Path d="M80 120S50 92 50 70a30 30 0 0 1 60 0c0 22-30 50-30 50z" fill={accent} />
      <Path d="M80 40a30 30 0 0 1 30 30c0 22-30 50-30 50z" fill={accentDark} />
      <Circle cx={80} cy={70} r={18} fill={white} />
      <Path d="M80 59l11 10v10h-8v-7h-6v7h-8V69z" fill={brand} />
    </G>
  ),
  document: ({ accent, accentLight, accentDark, brand, white }) => (
    <G>
      <Path d="M57 40h32l20 20v53a8 8 0 0 1-8 8H57a8 8 0 0 1-8-8V48a8 8 0 0 1 8-8z" fill={accent} />
      <Path d="M89 40l20 20H95a6 6 0 0 1-6-6z" fill={accentDark} />
      {drawLine('M61 62h16M61 76h36M61 90h24', accentLight, 5)}
      <Circle cx={105} cy={109} r={15} fill={brand} />
      {drawLine('M105 102v14M98 109h14', white)}
    </G>
  ),
  camera: ({ accent, accentLight, accentDark, brand, white }) => (
    <G>
      <Rect x={64} y={46} width={32} height={20} rx={7} fill={accentDark} />
      <Rect x={39} y={56} width={82} height={56} rx={11} fill={accent} />
      <Circle cx={80} cy={84} r={16} fill={brand} stroke={white} strokeWidth={6} />
      <Circle cx={109} cy={68} r={4} fill={accentLight} />
    </G>
  ),
};
