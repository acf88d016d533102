import { generatedApi } from "../api/generated/endpoints";
import { registrationFinished } from "./notificationSlice";

/** Gives the server this device's push token, with the member's toggles and language. */
export function registerPushToken({ prefs, locale }) {
  return async (dispatch, _getState, { services: { push } }) => {
    try {
      const pushToken = { token: await push.register(), platform: push.platform, prefs, locale };
      await dispatch(generatedApi.endpoints.putPushToken.initiate({ pushToken }, { track: false })).unwrap();
      dispatch(registrationFinished({ hasFailed: false }));
    } catch {
      dispatch(registrationFinished({ hasFailed: true }));
    }
  };
}
