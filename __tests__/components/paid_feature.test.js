import {NavigationContainer} from '@react-navigation/native';
import {render, screen} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {Pressable} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {AppContext} from '../../src/components/app_context';
import PaidFeature from '../../src/components/subscription/paid_feature';
import i18n from '../../src/locales/i18n';
import {pressElement} from '../support/app';
import {nativeComponents} from '../support/native_components';
import {launchStore} from '../support/store';
import {createBillingServices} from '../support/subscription';

async function renderPaidButton({result, isInline}) {
  const {store, services} = await launchStore({
    services: createBillingServices({result}),
  });
  const onPress = jest.fn();
  render(
    <AppContext value={{store, services, nativeComponents}}>
      <I18nextProvider i18n={i18n}>
        <SafeAreaProvider initialMetrics={services.initialWindowMetrics}>
          <NavigationContainer>
            <PaidFeature feature="topics" isInline={isInline}>
              <Pressable aria-label="Paid content" onPress={onPress} />
            </PaidFeature>
          </NavigationContainer>
        </SafeAreaProvider>
      </I18nextProvider>
    </AppContext>,
  );
  return onPress;
}

describe.each([false, true])('with isInline %s', isInline => {
  it.each([
    ['free', 0],
    ['pro', 1],
  ])(
    'on the %s tier, screen readers find %i paid elements',
    async (result, expected) => {
      await renderPaidButton({result, isInline});

      expect(screen.queryAllByLabelText('Paid content')).toHaveLength(expected);
    },
  );

  it.each([
    ['free', 0],
    ['pro', 1],
  ])(
    'on the %s tier, the content takes %i presses',
    async (result, expected) => {
      const onPress = await renderPaidButton({result, isInline});

      await pressElement(
        screen.getByLabelText('Paid content', {includeHiddenElements: true}),
      );

      expect(onPress).toHaveBeenCalledTimes(expected);
    },
  );
});
