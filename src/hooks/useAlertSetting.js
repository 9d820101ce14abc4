import { useUpdateCurrentUserMutation } from '../services/sessionApi';
import { useErrorSnackbar } from './useErrorSnackbar';
import { useMember } from './useMember';

/**
 * Returns `[isOn, setIsOn]`. A change shows at once, and reverts with a message if it is not saved.
 * @param {'vacancyAlertsOn' | 'openingAlertsOn' | 'nightAlertsOn'} settingName
 */
export function useAlertSetting(settingName) {
  const member = useMember();
  const showError = useErrorSnackbar();
  const [updateCurrentUser, { isLoading, originalArgs }] = useUpdateCurrentUserMutation();
  const settings = isLoading ? originalArgs : member;

  function setIsOn(isOn) {
    updateCurrentUser({ [settingName]: isOn })
      .unwrap()
      .catch(showError);
  }

  return [settings?.[settingName], setIsOn];
}
