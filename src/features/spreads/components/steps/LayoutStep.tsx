import { useFormContext, useWatch } from 'react-hook-form';

import { AppText } from '@/components/common/AppText';
import { RowGroup } from '@/components/common/RowGroup';
import { TableSurface } from '@/components/common/TableSurface';
import { SegmentedControl } from '@/components/forms/SegmentedControl';
import type { Cell } from '@/domain/entities/Spread';
import { spreadStrings, wizardStrings } from '@/strings/spreads';

import { changeLayoutType, createLayoutCells, isLayoutValid } from '../../services/layoutValues';
import type { LayoutValues, SpreadFormValues } from '../../services/spreadFormSchema';
import { CountField } from '../CountField';
import { FreeLayoutEditor } from '../FreeLayoutEditor';
import { LayoutPreview } from '../LayoutPreview';

export function LayoutStep() {
  const { control, setValue, trigger } = useFormContext<SpreadFormValues>();
  const layout = useWatch({ control, name: 'layout' });
  const { layoutType } = layout;

  function updateLayout(changedLayout: LayoutValues) {
    setValue('layout', changedLayout, { shouldDirty: true });
    void trigger('layout');
  }

  // The cells beyond the current count are kept, in case the count is raised again.
  const updateFreeCells = (cells: Cell[]) =>
    updateLayout({ ...layout, freeCells: [...cells, ...layout.freeCells.slice(cells.length)] });

  function renderPreview() {
    if (!isLayoutValid(layout)) return <UnavailablePreview />;
    const cells = createLayoutCells(layout);
    return layoutType === 'free' ? (
      <FreeLayoutEditor cells={cells} onChange={updateFreeCells} />
    ) : (
      <LayoutPreview cells={cells} />
    );
  }

  return (
    <>
      <SegmentedControl
        label={wizardStrings.layout}
        options={spreadStrings.layoutTypes}
        value={layoutType}
        onChange={(selectedType) => updateLayout(changeLayoutType(layout, selectedType))}
      />
      <RowGroup>
        <CountField name="cardCount" />
        {layoutType === 'grid' && <CountField name="rowCount" />}
        {layoutType === 'grid' && <CountField name="columnCount" />}
      </RowGroup>
      {renderPreview()}
      <AppText variant="label" tone="muted" className="text-center">
        {wizardStrings.layoutHints[layoutType]}
      </AppText>
    </>
  );
}

function UnavailablePreview() {
  return (
    <TableSurface className="min-h-40 items-center justify-center rounded-3xl p-4">
      <AppText variant="label" tone="on-table" className="text-center">
        {wizardStrings.previewUnavailable}
      </AppText>
    </TableSurface>
  );
}
