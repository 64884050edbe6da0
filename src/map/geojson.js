/** A map source of points, from things that have `lng` and `lat`. */
export const pointSource = (points, propertiesOf) => ({
  type: 'geojson',
  data: {
    type: 'FeatureCollection',
    features: points.map((point) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [point.lng, point.lat] },
      properties: propertiesOf(point),
    })),
  },
});
