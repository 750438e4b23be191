import { type Department, DEPARTMENTS } from '@punnet/domain/products';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterTabs } from '../../components/FilterTabs';

interface DepartmentTabsProps {
  /** Undefined stands for all departments. */
  value: Department | undefined;
  onChange: (department: Department | undefined) => void;
}

export function DepartmentTabs({ value, onChange }: DepartmentTabsProps): ReactNode {
  const { t } = useTranslation();
  const options = [
    { value: undefined, label: t('common.all') },
    ...DEPARTMENTS.map(department => ({
      value: department,
      label: t(`common.departments.${department}`),
    })),
  ];
  return <FilterTabs options={options} value={value} onChange={onChange} />;
}
