export const labelPaint = (palette) => ({
  'text-color': palette.label,
  'text-halo-color': palette.land,
  'text-halo-width': 1,
});
