import StorefrontOutlined from '@mui/icons-material/StorefrontOutlined';

import type { Section } from './layout/section';
import { StoreForm } from './pages/stores/StoreForm';
import { StoreList } from './pages/stores/StoreList';
import { programmeSections } from './programme/sections';

const catalogueSection: Section = {
  heading: 'Catalogue',
  resources: [
    {
      name: 'stores',
      label: 'Stores',
      icon: StorefrontOutlined,
      access: 'editor',
      list: StoreList,
      create: StoreForm,
      edit: StoreForm,
    },
  ],
};

export const sections = [catalogueSection, ...programmeSections];
