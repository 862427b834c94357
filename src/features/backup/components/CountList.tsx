import { AppText } from '@/components/common/AppText';
import { ListRow } from '@/components/common/ListRow';
import { RowGroup } from '@/components/common/RowGroup';
import type { IconName } from '@/theme/icons';

export interface CountRow {
  icon: IconName;
  title: string;
  count: number;
}

export function CountList({ rows }: { rows: CountRow[] }) {
  return (
    <RowGroup>
      {rows.map(({ icon, title, count }) => {
        const formattedCount = count.toLocaleString('en-GB');
        return (
          <ListRow
            key={title}
            icon={icon}
            title={title}
            trailing={<AppText variant="heading">{formattedCount}</AppText>}
          />
        );
      })}
    </RowGroup>
  );
}
