import type { PropsWithChildren } from "react";
import { TamaguiProvider } from "tamagui";

import { ToastProvider } from "../feedback/toast";
import { ModalQueueProvider } from "../overlays/modal-queue";
import { tamaguiConfig } from "./config";
import type { ColorScheme } from "./palettes";
import { AppTheme, ColorSchemeContext } from "./scopes";

/** Requires a `SafeAreaProvider` ancestor. */
export function UiProvider({
  colorScheme,
  children,
}: PropsWithChildren<{ colorScheme: ColorScheme }>) {
  return (
    <TamaguiProvider config={tamaguiConfig} defaultTheme={colorScheme}>
      <ColorSchemeContext value={colorScheme}>
        <AppTheme>
          <ToastProvider>
            <ModalQueueProvider>{children}</ModalQueueProvider>
          </ToastProvider>
        </AppTheme>
      </ColorSchemeContext>
    </TamaguiProvider>
  );
}
