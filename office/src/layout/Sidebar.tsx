import HomeOutlined from '@mui/icons-material/HomeOutlined';
import LogoutOutlined from '@mui/icons-material/LogoutOutlined';
import MenuOutlined from '@mui/icons-material/MenuOutlined';
import { Box, ButtonBase, IconButton, Stack, Tooltip, Typography } from '@mui/material';
import { radii } from '@punnet/brand/tokens';
import { hasStaffAccess } from '@punnet/domain/office';
import capitalize from 'lodash/capitalize.js';
import { type ComponentType, type ReactNode, useState } from 'react';
import { useLogout } from 'react-admin';
import { NavLink } from 'react-router-dom';

import { useSession } from '../api/session';
import { Logo } from '../components/Logo';
import type { Section } from './section';

interface MenuLinkProps {
  path: string;
  label: string;
  icon: ComponentType;
}

function MenuLink({ path, label, icon: Icon }: MenuLinkProps): ReactNode {
  return (
    <ButtonBase component={NavLink} to={path} sx={styles.link}>
      <Icon />
      {label}
    </ButtonBase>
  );
}

function MenuSection({ heading, resources }: Section): ReactNode {
  const { role } = useSession();
  const allowedResources = resources.filter(({ access }) => hasStaffAccess(role, access));
  if (allowedResources.length === 0) {
    return null;
  }
  return (
    <>
      <Typography variant="overline" color="textSecondary" sx={styles.heading}>
        {heading}
      </Typography>
      {allowedResources.map(({ name, label, icon }) => (
        <MenuLink key={name} path={`/${name}`} label={label} icon={icon} />
      ))}
    </>
  );
}

function Account(): ReactNode {
  const { email, role } = useSession();
  const logout = useLogout();
  return (
    <Stack direction="row" sx={styles.account}>
      <Box sx={{ minWidth: 0 }}>
        <Typography variant="body2" noWrap>
          {email}
        </Typography>
        <Typography variant="caption" color="textSecondary">
          {capitalize(role)}
        </Typography>
      </Box>
      <Tooltip title="Sign out">
        <IconButton onClick={() => void logout(undefined, undefined, false)}>
          <LogoutOutlined />
        </IconButton>
      </Tooltip>
    </Stack>
  );
}

/** In a narrow window, the menu collapses behind a button. */
export function Sidebar({ sections }: { sections: Section[] }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Box sx={styles.sidebar}>
      <Stack sx={styles.content}>
        <Stack direction="row" sx={{ justifyContent: 'space-between', pl: 1 }}>
          <Logo />
          <IconButton
            aria-label="Menu"
            aria-expanded={isExpanded}
            onClick={() => setIsExpanded(!isExpanded)}
            sx={{ display: { md: 'none' } }}
          >
            <MenuOutlined />
          </IconButton>
        </Stack>
        <Stack
          component="nav"
          aria-label="Menu"
          onClick={() => setIsExpanded(false)}
          sx={{ flex: 1, pt: 2, display: { xs: isExpanded ? 'flex' : 'none', md: 'flex' } }}
        >
          <MenuLink path="/" label="This week" icon={HomeOutlined} />
          {sections.map(section => (
            <MenuSection key={section.heading} {...section} />
          ))}
          <Account />
        </Stack>
      </Stack>
    </Box>
  );
}

const styles = {
  sidebar: { width: { md: 232 }, flexShrink: 0, bgcolor: 'tokens.panel', displayPrint: 'none' },
  content: {
    position: 'sticky',
    top: 0,
    height: { md: '100vh' },
    overflowY: 'auto',
    px: 1.5,
    py: 2,
  },
  heading: { px: 1.5, pt: 2, pb: 0.5 },
  link: {
    justifyContent: 'flex-start',
    gap: 1.5,
    px: 1.5,
    minHeight: 34,
    borderRadius: radii.pill,
    fontWeight: 500,
    '& svg': { fontSize: 20 },
    '&:hover': { bgcolor: 'tokens.hairline' },
    '&.active': { bgcolor: 'tokens.peach', color: 'tokens.brandText', fontWeight: 600 },
  },
  account: { mt: 'auto', pt: 2, pl: 1.5, alignItems: 'center', justifyContent: 'space-between' },
} as const;
