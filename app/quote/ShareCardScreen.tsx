import { Fragment, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/Button";
import { ButtonGroup } from "@/components/ButtonGroup";
import { Card } from "@/components/Card";
import { EmptyState } from "@/components/EmptyState";
import { FormScreen } from "@/components/FormScreen";
import { MissingQuoteState } from "@/components/quote/MissingQuoteState";
import { ScrollColumn } from "@/components/ScrollColumn";
import { SegmentedControl } from "@/components/SegmentedControl";
import { ImageCard } from "@/components/share/ImageCard";
import { CARD_RADIUS } from "@/constants/layout";
import { useShareCardScreen } from "@/hooks/quote/useShareCardScreen";
import { useIsPhoneLandscape } from "@/hooks/ui/useIsPhoneLandscape";
import { CARD_WIDTH, getCardFontSize } from "@/services/share/cardFontSize";
import type { RouteProps } from "@/types/navigation";

const BACKGROUND_OPTIONS = [
  { label: "Paper", value: "paper" },
  { label: "Sky", value: "sky" },
  { label: "Night", value: "night" },
] as const;

export function ShareCardScreen({ route, navigation }: RouteProps<"ShareCard">): ReactNode {
  const { quote, background, cardRef, isSharing, setBackground, shareImage, shareText } =
    useShareCardScreen(route.params.quoteId);
  const isPhoneLandscape = useIsPhoneLandscape();
  const screenProps = { title: "Share quote", onClose: navigation.goBack };

  if (!quote) {
    return (
      <FormScreen {...screenProps}>
        <MissingQuoteState />
      </FormScreen>
    );
  }

  const fontSize = getCardFontSize(quote.text);
  const textAction = { label: "Share as text", onPress: () => shareText(quote) };
  if (!fontSize) {
    return (
      <FormScreen {...screenProps}>
        <EmptyState
          icon="text-long"
          title="Too long for a picture"
          message="Share it as text instead, with every word and its attribution."
          action={textAction}
        />
      </FormScreen>
    );
  }

  const FooterLayout = isPhoneLandscape ? ButtonGroup : Fragment;
  const footer = (
    <FooterLayout>
      <Button label="Share image" icon="export-variant" isBusy={isSharing} onPress={shareImage} />
      <Button variant="plain" {...textAction} />
    </FooterLayout>
  );
  return (
    <FormScreen {...screenProps} footer={footer}>
      <ScrollColumn paddingTop={8}>
        <SegmentedControl
          label="Background"
          options={BACKGROUND_OPTIONS}
          value={background}
          onChange={setBackground}
        />
        <Card style={styles.preview}>
          <View style={styles.clip}>
            <ImageCard ref={cardRef} quote={quote} background={background} fontSize={fontSize} />
          </View>
        </Card>
      </ScrollColumn>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  preview: { alignSelf: "center", width: "100%", maxWidth: CARD_WIDTH, marginTop: 8 },
  clip: { overflow: "hidden", borderRadius: CARD_RADIUS },
});
