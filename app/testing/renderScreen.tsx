import { NavigationContainer } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { translator } from '../services/language';

export function renderScreen(element) {
  return render(
    <I18nextProvider i18n={translator}>
      <NavigationContainer>{element}</NavigationContainer>
    </I18nextProvider>,
  );
}
