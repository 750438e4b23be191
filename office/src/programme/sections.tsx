import CardGiftcardOutlined from '@mui/icons-material/CardGiftcardOutlined';
import CasinoOutlined from '@mui/icons-material/CasinoOutlined';
import EmojiEventsOutlined from '@mui/icons-material/EmojiEventsOutlined';
import PersonSearchOutlined from '@mui/icons-material/PersonSearchOutlined';
import QuizOutlined from '@mui/icons-material/QuizOutlined';
import RestaurantOutlined from '@mui/icons-material/RestaurantOutlined';
import { Route } from 'react-router-dom';

import type { Section } from '../layout/section';
import { DrawForm } from './draws/DrawForm';
import { DrawList } from './draws/DrawList';
import { DrawPage } from './draws/DrawPage';
import { PickingListPage } from './draws/PickingListPage';
import { GamePage } from './game/GamePage';
import { CampaignForm } from './gifts/CampaignForm';
import { CampaignList } from './gifts/CampaignList';
import { MemberList } from './members/MemberList';
import { MemberPage } from './members/MemberPage';
import { QuizForm } from './quizzes/QuizForm';
import { QuizList } from './quizzes/QuizList';
import { QuizPage } from './quizzes/QuizPage';
import { RecipeForm } from './recipes/RecipeForm';
import { RecipeList } from './recipes/RecipeList';

export const programmeSections: Section[] = [
  {
    heading: 'Programme',
    resources: [
      {
        name: 'recipes',
        label: 'Recipes',
        icon: RestaurantOutlined,
        access: 'editor',
        list: RecipeList,
        create: RecipeForm,
        edit: RecipeForm,
      },
      {
        name: 'draws',
        label: 'Draws',
        icon: EmojiEventsOutlined,
        access: 'editor',
        recordRepresentation: 'prize',
        list: DrawList,
        create: DrawForm,
        edit: DrawForm,
        show: DrawPage,
        children: <Route path="picking-lists" element={<PickingListPage />} />,
      },
      {
        name: 'quizzes',
        label: 'Quizzes',
        icon: QuizOutlined,
        access: 'editor',
        list: QuizList,
        create: QuizForm,
        edit: QuizPage,
      },
      { name: 'game', label: 'Game', icon: CasinoOutlined, access: 'editor', list: GamePage },
      {
        name: 'gift-campaigns',
        label: 'Gift campaigns',
        icon: CardGiftcardOutlined,
        access: 'editor',
        list: CampaignList,
        create: CampaignForm,
        edit: CampaignForm,
      },
      {
        name: 'members',
        label: 'Members',
        icon: PersonSearchOutlined,
        access: 'admin',
        list: MemberList,
        show: MemberPage,
      },
    ],
  },
];
