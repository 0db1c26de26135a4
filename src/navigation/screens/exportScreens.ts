import { ExportScreen } from '../../features/export/ExportScreen';

export const exportScreens = { Export: ExportScreen };
