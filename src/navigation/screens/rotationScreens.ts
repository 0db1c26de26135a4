import { RotationFormScreen } from '../../features/plan/rotation/RotationFormScreen';
import { RotationScreen } from '../../features/plan/rotation/RotationScreen';
import { VisitFormScreen } from '../../features/plan/visits/VisitFormScreen';
import { VisitsScreen } from '../../features/plan/visits/VisitsScreen';
import { FORM_OPTIONS } from '../screenOptions';

export const rotationScreens = {
  Rotation: RotationScreen,
  RotationForm: { screen: RotationFormScreen, options: FORM_OPTIONS },
  Visits: VisitsScreen,
  VisitForm: { screen: VisitFormScreen, options: FORM_OPTIONS },
};
