import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Platform, StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import { selectIsLocked, selectShouldPrompt, verifyOwner } from "../../store/appLockSlice";
import { selectAppState } from "../../store/deviceSlice";
import { selectIsSignedIn } from "../../store/sessionSlice";
import PrivacyOverlay from "./PrivacyOverlay";

// Android also reports "background" under a picker or a system dialog. A config plugin covers its app switcher.
function isInAppSwitcher(appState) {
  return appState === "inactive" || (appState === "background" && Platform.OS === "ios");
}

/** Covers `children` in the app switcher and while the app is locked. They stay mounted, so no work is lost. */
export default function PrivacyGuard({ children }) {
  const { t } = useTranslation("settings");
  const dispatch = useDispatch();
  const isLocked = useSelector(selectIsLocked);
  const shouldPrompt = useSelector(selectShouldPrompt);
  const isInactive = useSelector((state) => selectIsSignedIn(state) && isInAppSwitcher(selectAppState(state)));
  const promptMessage = t("appLock.unlockPrompt");
  const isCovered = isLocked || isInactive;

  useEffect(() => {
    if (isLocked) Keyboard.dismiss();
  }, [isLocked]);

  useEffect(() => {
    if (shouldPrompt) dispatch(verifyOwner(promptMessage));
  }, [dispatch, shouldPrompt, promptMessage]);

  return (
    <>
      <View style={[styles.content, isCovered && styles.covered]} aria-hidden={isCovered} collapsable={false}>
        {children}
      </View>
      {isCovered ? <PrivacyOverlay isLocked={isLocked} onUnlock={() => dispatch(verifyOwner(promptMessage))} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  // The overlay's own window can appear a frame later than the content.
  covered: { opacity: 0 },
});
