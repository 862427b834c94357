import { useFormContext } from 'react-hook-form';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';

import { describeLayout } from '../../services/describeLayout';
import type { SpreadFormValues } from '../../services/spreadFormSchema';
import { toSpreadContent } from '../../services/spreadFormValues';
import { SpreadDetails } from '../SpreadDetails';

export function ReviewStep() {
  const spread = toSpreadContent(useFormContext<SpreadFormValues>().getValues());
  return (
    <>
      <View>
        <AppText variant="overline" tone="accent">
          {describeLayout(spread)}
        </AppText>
        <AppText role="heading" variant="display">
          {spread.name}
        </AppText>
      </View>
      <SpreadDetails spread={spread} />
    </>
  );
}
