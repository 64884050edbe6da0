import { Children } from 'react';
import { View } from 'react-native';
import AppText from './AppText';
import Card from './Card';
import { themedStyles } from './theming';

/** A card of rows under an uppercase heading. */
export default function Group({ heading, note, children }) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {heading ? (
        <AppText type="note" tone="secondary" strong role="heading" style={styles.heading}>
          {heading}
        </AppText>
      ) : null}
      <Card style={styles.rows}>
        {Children.toArray(children).map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divided}>
            {row}
          </View>
        ))}
      </Card>
      {note ? (
        <AppText type="caption" tone="secondary" style={styles.note}>
          {note}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  group: { gap: 8 },
  heading: { textTransform: 'uppercase', paddingHorizontal: 4, paddingTop: 4 },
  rows: { padding: 0, gap: 0 },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
  note: { paddingHorizontal: 4 },
}));
