import BadgeOutlined from '@mui/icons-material/BadgeOutlined';
import FileUploadOutlined from '@mui/icons-material/FileUploadOutlined';
import HistoryOutlined from '@mui/icons-material/HistoryOutlined';
import KeyOutlined from '@mui/icons-material/KeyOutlined';
import LightbulbOutlined from '@mui/icons-material/LightbulbOutlined';
import SellOutlined from '@mui/icons-material/SellOutlined';
import ShoppingBasketOutlined from '@mui/icons-material/ShoppingBasketOutlined';
import StorefrontOutlined from '@mui/icons-material/StorefrontOutlined';

import type { Section } from './layout/section';
import { ChangeList } from './pages/changes/ChangeList';
import { UnmatchedLineList } from './pages/coverage/UnmatchedLineList';
import { ImportPage } from './pages/imports/ImportPage';
import { OfferForm } from './pages/offers/OfferForm';
import { OfferList } from './pages/offers/OfferList';
import { ProductForm } from './pages/products/ProductForm';
import { ProductList } from './pages/products/ProductList';
import { StaffForm } from './pages/staff/StaffForm';
import { StaffList } from './pages/staff/StaffList';
import { StoreForm } from './pages/stores/StoreForm';
import { StoreList } from './pages/stores/StoreList';
import { TillKeyList } from './pages/tillKeys/TillKeyList';
import { programmeSections } from './programme/sections';

const catalogueSection: Section = {
  heading: 'Catalogue',
  resources: [
    {
      name: 'offers',
      label: 'Offers',
      icon: SellOutlined,
      access: 'editor',
      list: OfferList,
      create: OfferForm,
      edit: OfferForm,
    },
    {
      name: 'products',
      label: 'Products',
      icon: ShoppingBasketOutlined,
      access: 'editor',
      list: ProductList,
      create: ProductForm,
      edit: ProductForm,
    },
    {
      name: 'stores',
      label: 'Stores',
      icon: StorefrontOutlined,
      access: 'editor',
      list: StoreList,
      create: StoreForm,
      edit: StoreForm,
    },
    {
      name: 'imports',
      label: 'Imports',
      icon: FileUploadOutlined,
      access: 'editor',
      list: ImportPage,
    },
    {
      name: 'unmatched-lines',
      label: 'Tips coverage',
      icon: LightbulbOutlined,
      access: 'editor',
      list: UnmatchedLineList,
    },
  ],
};

const administrationSection: Section = {
  heading: 'Administration',
  resources: [
    {
      name: 'staff',
      label: 'Staff',
      icon: BadgeOutlined,
      access: 'admin',
      list: StaffList,
      create: StaffForm,
      edit: StaffForm,
      recordRepresentation: 'email',
    },
    {
      name: 'till-keys',
      label: 'Till keys',
      icon: KeyOutlined,
      access: 'admin',
      list: TillKeyList,
    },
    {
      name: 'changes',
      label: 'Change log',
      icon: HistoryOutlined,
      access: 'admin',
      list: ChangeList,
    },
  ],
};

export const sections = [catalogueSection, ...programmeSections, administrationSection];
