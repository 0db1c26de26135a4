import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

/** For a route whose screen is a `FormScreen`. */
export const FORM_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'modal',
  headerBackVisible: false,
};

/** An Android `formSheet` has no header: the screen draws its own title and close button. */
export const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'formSheet',
  headerShown: false,
  sheetAllowedDetents: [0.62, 0.94],
  sheetGrabberVisible: true,
  sheetCornerRadius: 24,
};
