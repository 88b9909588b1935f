const LITERAL_TEXT_PROPS = {autoCapitalize: 'none', autoCorrect: false};

export const HANDLE_FIELD_PROPS = {...LITERAL_TEXT_PROPS, name: 'handle'};

export const PASSWORD_FIELD_PROPS = {
  ...LITERAL_TEXT_PROPS,
  name: 'password',
  label: 'Password',
  autoComplete: 'current-password',
  secureTextEntry: true,
};
