import { NotFoundScreen } from '@/components/common/NotFoundScreen';
import { wizardStrings } from '@/strings/spreads';

import { SpreadWizard } from '../components/SpreadWizard';
import { useRouteSpread } from '../hooks/useRouteSpread';
import { BLANK_FORM_VALUES, toFormValues } from '../services/spreadFormValues';

export function NewSpreadScreen() {
  return <SpreadWizard initialValues={BLANK_FORM_VALUES} />;
}

export function DuplicateSpreadScreen() {
  const spread = useRouteSpread();
  if (!spread) return <NotFoundScreen />;
  const name = wizardStrings.copyName(spread.name);
  return <SpreadWizard initialValues={toFormValues({ ...spread, name })} />;
}

export function EditSpreadScreen() {
  const spread = useRouteSpread();
  if (!spread || spread.builtIn) return <NotFoundScreen />;
  return <SpreadWizard initialValues={toFormValues(spread)} editedSpread={spread} />;
}
