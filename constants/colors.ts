/** The meaning of a tinted element. */
export type Tone = 'primary' | 'success' | 'warning' | 'error' | 'neutral';

export interface ToneColors {
  /** For icons, borders and indicators. */
  accent: string;
  tint: string;
  /** Reaches 4.5:1 on `tint`, on the background and on a card. */
  text: string;
}

export interface ThemeColors extends Record<Tone, ToneColors> {
  background: string;
  card: string;
  surface: string;
  pressed: string;
  text: string;
  secondaryText: string;
  border: string;
  scrim: string;
  highlight: string;
  cardShadow: string;
  dialogShadow: string;
}

/** Filled controls are the same in both themes, so that their white text keeps 4.5:1. */
export const FILL_COLORS = {
  primary: '#2563eb',
  primaryPressed: '#1d4ed8',
  danger: '#dc2626',
  dangerPressed: '#b91c1c',
  text: '#ffffff',
} as const;

/** The camera and the photo viewer are dark in both themes. */
export const CAMERA_COLORS = {
  background: '#0a0a0a',
  surround: 'rgba(0, 0, 0, 0.55)',
  control: 'rgba(70, 70, 74, 0.85)',
  text: '#ffffff',
  secondaryText: '#c7c7cc',
  torch: '#ffd60a',
} as const;

/** Printed paper is white in both themes. */
export const PAPER_COLORS = { paper: '#ffffff', ink: '#11181c', outline: '#c9ced6' } as const;

export const LIGHT_COLORS: ThemeColors = {
  background: '#ffffff',
  card: '#ffffff',
  surface: '#f8f9fa',
  pressed: '#eef0f3',
  text: '#11181c',
  secondaryText: '#666666',
  border: '#e0e0e0',
  scrim: 'rgba(0, 0, 0, 0.45)',
  highlight: '#fde68a',
  cardShadow: '0 1px 3px rgba(17, 24, 28, 0.07)',
  dialogShadow: '0 6px 24px rgba(0, 0, 0, 0.22)',
  primary: { accent: '#2563eb', tint: '#dbeafe', text: '#1d4ed8' },
  success: { accent: '#22c55e', tint: '#dcfce7', text: '#15803d' },
  warning: { accent: '#f59e0b', tint: '#fef3c7', text: '#b45309' },
  error: { accent: '#ef4444', tint: '#fee2e2', text: '#b91c1c' },
  neutral: { accent: '#687076', tint: '#eef0f3', text: '#4b5563' },
};

export const DARK_COLORS: ThemeColors = {
  background: '#151718',
  card: '#1f1f1f',
  surface: '#2a2a2a',
  pressed: '#333333',
  text: '#ecedee',
  secondaryText: '#9ba1a6',
  border: '#333333',
  scrim: 'rgba(0, 0, 0, 0.6)',
  highlight: '#6b4e0a',
  cardShadow: '0 1px 3px rgba(0, 0, 0, 0.3)',
  dialogShadow: '0 4px 20px rgba(0, 0, 0, 0.5)',
  primary: { accent: '#3b82f6', tint: '#172a4d', text: '#60a5fa' },
  success: { accent: '#22c55e', tint: '#12321f', text: '#4ade80' },
  warning: { accent: '#f59e0b', tint: '#3a2a0c', text: '#fbbf24' },
  error: { accent: '#ef4444', tint: '#401919', text: '#f98b8b' },
  neutral: { accent: '#9ba1a6', tint: '#2e3032', text: '#c2c7cc' },
};
