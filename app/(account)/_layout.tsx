import AccountLayout from '@/screens/AccountLayout';

// A screen opened by a link has the tabs under it to go back to.
export const unstable_settings = { anchor: '(tabs)' };

export default AccountLayout;
