import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { YStack } from "tamagui";

import { Text } from "../primitives/text";
import { radius } from "../theme/metrics";
import { palettes, pitchColors } from "../theme/palettes";

interface QrCodeProps {
  value: string;
  label: string;
  size?: number;
}

/** Dark on white in both colour schemes, since many scanners reject inverted codes. */
export function QrCode({ value, label, size = 168 }: QrCodeProps) {
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <QRCode
        value={value}
        size={size}
        color={pitchColors.gradientEnd}
        backgroundColor={palettes.light.card}
      />
    </View>
  );
}

interface JoinCodeProps {
  code: string;
  label: string;
  testID?: string;
}

export function JoinCode({ code, label, testID }: JoinCodeProps) {
  return (
    <View accessible role="img" aria-label={label} testID={testID} style={styles.tiles}>
      {Array.from(code, (character, index) => (
        <YStack
          key={index}
          flex={1}
          maxWidth={44}
          height={54}
          alignItems="center"
          justifyContent="center"
          borderRadius="$tile"
          backgroundColor="$card"
        >
          <Text variant="title" fontSize={26} letterSpacing={0} color="$accent">
            {character}
          </Text>
        </YStack>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: "center",
    padding: 14,
    borderRadius: radius.card,
    backgroundColor: palettes.light.card,
  },
  tiles: { flexDirection: "row", alignSelf: "stretch", justifyContent: "center", gap: 7 },
});
