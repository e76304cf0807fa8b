import { CameraView } from "expo-camera";
import { type ReactNode, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Column } from "@/components/Column";
import { IconButton } from "@/components/IconButton";
import { CARD_RADIUS } from "@/constants/layout";
import { useBottomInset } from "@/hooks/ui/useBottomInset";
import { useIsPhoneLandscape } from "@/hooks/ui/useIsPhoneLandscape";
import { useTheme } from "@/hooks/ui/useTheme";

const SHUTTER_SIZE = 72;

interface ViewfinderProps {
  onCapture(imageUri: string): void;
  onChoosePhoto(): void;
  onFailure(): void;
}

export function Viewfinder({ onCapture, onChoosePhoto, onFailure }: ViewfinderProps): ReactNode {
  const { palette } = useTheme();
  const paddingBottom = useBottomInset() + 20;
  const isPhoneLandscape = useIsPhoneLandscape();
  const cameraRef = useRef<CameraView>(null);
  const [canCapture, setCanCapture] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  function takePhoto(): void {
    setCanCapture(false);
    cameraRef.current
      ?.takePictureAsync({ shutterSound: false })
      .then(({ uri }) => onCapture(uri))
      .catch(onFailure);
  }

  return (
    <Column style={[styles.column, isPhoneLandscape && styles.landscapeColumn, { paddingBottom }]}>
      <View style={styles.camera}>
        <View style={[styles.preview, { backgroundColor: palette.scrim }]}>
          <CameraView
            ref={cameraRef}
            enableTorch={isTorchOn}
            onCameraReady={() => setCanCapture(true)}
            onMountError={onFailure}
            style={StyleSheet.absoluteFill}
          />
        </View>
        <AppText variant="caption" color="textSecondary" style={styles.hint}>
          Hold the page flat and fill the frame
        </AppText>
      </View>
      <View style={[styles.controls, isPhoneLandscape && styles.landscapeControls]}>
        <IconButton label="Choose a photo" icon="image-outline" onPress={onChoosePhoto} />
        <IconButton
          label="Take photo"
          icon="camera"
          iconSize={30}
          color="onPrimary"
          disabled={!canCapture}
          onPress={takePhoto}
          style={[styles.shutter, { backgroundColor: palette.primary }]}
        />
        <IconButton
          label={isTorchOn ? "Turn torch off" : "Turn torch on"}
          icon={isTorchOn ? "flashlight" : "flashlight-off"}
          color={isTorchOn ? "favorite" : "text"}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, gap: 12, paddingTop: 8 },
  landscapeColumn: { flexDirection: "row" },
  camera: { flex: 1, gap: 12 },
  preview: { flex: 1, overflow: "hidden", borderRadius: CARD_RADIUS },
  hint: { textAlign: "center" },
  controls: { flexDirection: "row", alignItems: "center", justifyContent: "space-evenly" },
  landscapeControls: { flexDirection: "column" },
  shutter: { width: SHUTTER_SIZE, height: SHUTTER_SIZE, borderRadius: SHUTTER_SIZE / 2 },
});
