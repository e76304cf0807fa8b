import type { ReactNode } from "react";
import { Platform } from "react-native";
import { ButtonRow } from "@/components/ButtonRow";
import { RowGroup } from "@/components/RowGroup";
import { useSession } from "@/hooks/useSession";
import { createQuoteUrl } from "@/services/links/links";
import { browserStandIns, standIns, storageFaults } from "../standIns";
import { openLink } from "./openLink";

const SHARED_TEXT = "“Hope is the thing with feathers.” — Emily Dickinson, Poems";

export function EventActions({
  onDone,
  onRelaunch,
}: {
  onDone(): void;
  onRelaunch(): void;
}): ReactNode {
  const { syncEngine } = useSession();

  function changeAccount(): void {
    standIns.cloudStore.changeAccount();
    void syncEngine.syncNow();
    onDone();
  }

  function failLaunch(): void {
    storageFaults.isNextReadFailing = true;
    onRelaunch();
  }

  function shareText(): void {
    browserStandIns.incomingShares.receiveShare({ type: "text", text: SHARED_TEXT });
    onDone();
  }

  function openUnknownLink(): void {
    openLink(createQuoteUrl("unknown"));
    onDone();
  }

  return (
    <RowGroup title="Events">
      <ButtonRow
        icon="account-switch-outline"
        title="Change the cloud account"
        onPress={changeAccount}
      />
      <ButtonRow
        icon="link-variant-off"
        title="Open a link to an unknown quote"
        onPress={openUnknownLink}
      />
      <ButtonRow icon="restart" title="Relaunch" onPress={onRelaunch} />
      <ButtonRow icon="restart-alert" title="Relaunch with a read failure" onPress={failLaunch} />
      {Platform.OS === "web" && (
        <ButtonRow
          icon="share-variant-outline"
          title="Share text from another app"
          onPress={shareText}
        />
      )}
    </RowGroup>
  );
}
