import { AppTheme, COMPACT_FONT_SCALE, Mark, PitchBackground, Text, YStack } from "@stillin/ui";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, ScrollView, StyleSheet, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { LightStatusBar } from "@/components/common/light-status-bar";

import { EmailForm } from "./email-form";

/** On a shorter screen the halfway line would cross the title, not the mark. */
const PITCH_LINES_MIN_HEIGHT = 720;

export function WelcomeScreen() {
  const { t } = useTranslation(["auth", "common"]);
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();

  return (
    <PitchBackground variant={height < PITCH_LINES_MIN_HEIGHT ? "plain" : "centreCircle"}>
      <LightStatusBar />
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <ScrollView bounces={false} contentContainerStyle={styles.brand}>
          <YStack
            alignItems="center"
            paddingTop={insets.top + 24}
            paddingBottom="$6"
            paddingHorizontal="$4"
          >
            <Mark />
            <Text role="heading" variant="display" marginTop={36}>
              {t("common:appName")}
            </Text>
            <Text
              variant="lead"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              color="$muted"
              textAlign="center"
              marginTop="$4"
            >
              {t("welcome.tagline")}
            </Text>
          </YStack>
        </ScrollView>
        <AppTheme>
          <YStack
            padding="$5"
            paddingBottom={Math.max(insets.bottom + 8, 24)}
            backgroundColor="$background"
            borderTopLeftRadius="$sheet"
            borderTopRightRadius="$sheet"
          >
            <EmailForm />
          </YStack>
        </AppTheme>
      </KeyboardAvoidingView>
    </PitchBackground>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  brand: { flexGrow: 1, justifyContent: "center" },
});
