// A rectangle is { left, top, right, bottom }, in pixels.

export const squareOf = (radius) => ({ left: -radius, top: -radius, right: radius, bottom: radius });

export const overlaps = (a, b) => a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;

export const shifted = (rect, x, y) => ({
  left: rect.left + x,
  top: rect.top + y,
  right: rect.right + x,
  bottom: rect.bottom + y,
});

export const enclosing = (a, b) => ({
  left: Math.min(a.left, b.left),
  top: Math.min(a.top, b.top),
  right: Math.max(a.right, b.right),
  bottom: Math.max(a.bottom, b.bottom),
});
