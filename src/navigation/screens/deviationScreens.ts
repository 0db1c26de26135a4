import { DeviationFormScreen } from '../../features/deviations/form/DeviationFormScreen';
import { SwapFormScreen } from '../../features/deviations/form/SwapFormScreen';
import { FORM_OPTIONS } from '../screenOptions';

export const deviationScreens = {
  DeviationForm: { screen: DeviationFormScreen, options: FORM_OPTIONS },
  SwapForm: { screen: SwapFormScreen, options: FORM_OPTIONS },
};

export { DeviationsTab } from '../../features/deviations/tab/DeviationsTab';
