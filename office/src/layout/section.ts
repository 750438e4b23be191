import type { StaffRole } from '@punnet/domain/office';
import type { ComponentType } from 'react';
import type { ResourceProps } from 'react-admin';

/** A react-admin resource and its entry in the menu. */
export interface OfficeResource extends ResourceProps {
  label: string;
  icon: ComponentType;
  access: StaffRole;
}

export interface Section {
  heading: string;
  resources: OfficeResource[];
}
