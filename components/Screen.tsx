import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useBottomInset } from "@/hooks/ui/useBottomInset";
import { Column } from "./Column";
import { ToastView } from "./ToastView";

export interface ScreenProps extends PropsWithChildren {
  /** Actions that stay visible below the content. */
  footer?: ReactNode;
}

export function Screen({ footer, children }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  return (
    <View style={[styles.fill, { paddingLeft: insets.left, paddingRight: insets.right }]}>
      <View style={styles.fill}>
        {children}
        <ToastView bottomInset={footer ? 0 : bottomInset} />
      </View>
      {footer && (
        <Column style={[styles.footer, { paddingBottom: bottomInset + 16 }]}>{footer}</Column>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: { gap: 4, paddingTop: 8 },
});
