import { StyleSheet, type TextStyle } from 'react-native';

/**
 * One registered style for each combination of a few tokens. On the web that is a class, where a
 * plain object would be converted and set again on every element.
 */
export function styleFor<Tokens extends (string | undefined)[], Style extends TextStyle>(
  make: (...tokens: Tokens) => Style,
): (...tokens: Tokens) => Style {
  const made: Record<string, Style> = {};
  return (...tokens) => (made[tokens.join()] ??= StyleSheet.create({ it: make(...tokens) }).it);
}
