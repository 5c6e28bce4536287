import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export interface FlipbookProps {
  shown: number;
  page: (index: number) => ReactNode;
}

/**
 * Each page is drawn when it is first shown and then only hidden, because on a phone a changed SVG
 * is parsed and painted afresh.
 */
export function Flipbook({ shown, page }: FlipbookProps): ReactNode {
  const [drawn, setDrawn] = useState([shown]);
  if (!drawn.includes(shown)) setDrawn([...drawn, shown]);
  return drawn.map((index) => (
    <View key={index} style={[styles.page, index !== shown && styles.hidden]}>
      {page(index)}
    </View>
  ));
}

const styles = StyleSheet.create({
  page: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
  hidden: { opacity: 0 },
});
