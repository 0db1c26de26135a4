import { screen } from '@testing-library/react-native';
import { StyleSheet, type ViewStyle } from 'react-native';

export type HostElement = typeof screen.container;

/** Nearest first. */
export function listAncestors({ parent }: HostElement): HostElement[] {
  return parent ? [parent, ...listAncestors(parent)] : [];
}

export function getStyle({ props }: HostElement): ViewStyle {
  return StyleSheet.flatten(props.style) ?? {};
}

/** The styles of the views around `element`, those of scrolling content included. */
export function listAncestorStyles(element: HostElement): ViewStyle[] {
  return listAncestors(element).flatMap((ancestor) => [
    getStyle(ancestor),
    StyleSheet.flatten(ancestor.props.contentContainerStyle) ?? {},
  ]);
}

export function listAncestorProps(element: HostElement): HostElement['props'][] {
  return listAncestors(element).map(({ props }) => props);
}
