import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ScreenScrollView } from "@/components/ScreenScrollView";
import { BrandHeader } from "@/components/signIn/BrandHeader";
import { SignInForm } from "@/components/signIn/SignInForm";
import { FILLS } from "@/constants/colors";

export default function SignInScreen(): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <>
      <StatusBar style="light" />
      <View style={[styles.statusBarBackground, { height: top }]} />
      <ScreenScrollView bounces={false} contentContainerStyle={styles.content}>
        <BrandHeader />
        <SignInForm />
      </ScreenScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  statusBarBackground: { backgroundColor: FILLS.blue.surface },
  content: { paddingHorizontal: 0, paddingTop: 0 },
});
