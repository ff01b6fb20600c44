import { clamp } from "es-toolkit";
import { type ReactNode, useState } from "react";
import { type LayoutRectangle, Platform, StyleSheet, View } from "react-native";
import { WebView } from "react-native-webview";
import type { PdfViewerProps } from "@/adapters/interfaces/pdfTools";
import { SimulatedShareSheet } from "@/dev/adapters/pdf/SimulatedShareSheet";
import { PAPER_WIDTH, readPreviewHtml } from "@/dev/adapters/pdf/simulatedPdfFile";

const PAGE_PATTERN = /<div class="page">/g;

interface FrameProps {
  html: string;
  /** Receives the scroll offset as a fraction of the document's height. It is also called after loading. */
  onScroll: (offsetFraction: number) => void;
}

function BrowserFrame({ html, onScroll }: FrameProps): ReactNode {
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  const scale = (layout?.width ?? 0) / PAPER_WIDTH;

  function observeScrolling({ contentDocument }: HTMLIFrameElement): void {
    onScroll(0);
    contentDocument?.addEventListener("scroll", () => {
      const { scrollTop, scrollHeight } = contentDocument.documentElement;
      onScroll(scrollTop / scrollHeight);
    });
  }

  return (
    <View style={styles.container} onLayout={(event) => setLayout(event.nativeEvent.layout)}>
      {layout && scale > 0 ? (
        <View style={[styles.paper, { height: layout.height / scale, transform: [{ scale }] }]}>
          {/* biome-ignore lint/a11y/noNoninteractiveElementInteractions: onLoad is not a user interaction. */}
          <iframe
            title="PDF preview"
            sandbox="allow-same-origin"
            srcDoc={html}
            onLoad={(event) => observeScrolling(event.currentTarget)}
            style={{ flex: 1, border: 0, colorScheme: "light" }}
          />
        </View>
      ) : null}
    </View>
  );
}

function NativeFrame({ html, onScroll }: FrameProps): ReactNode {
  return (
    <WebView
      source={{ html }}
      style={styles.webView}
      onLoadEnd={() => onScroll(0)}
      onScroll={({ nativeEvent }) => onScroll(nativeEvent.contentOffset.y / nativeEvent.contentSize.height)}
    />
  );
}

export function SimulatedPdfViewer({ pdfFile, onPageChange }: PdfViewerProps): ReactNode {
  const html = readPreviewHtml(pdfFile, "transparent");
  const pageCount = html.match(PAGE_PATTERN)?.length ?? 1;
  const Frame = Platform.OS === "web" ? BrowserFrame : NativeFrame;

  function reportPosition(offsetFraction: number): void {
    onPageChange({ pageNumber: clamp(Math.round(offsetFraction * pageCount) + 1, 1, pageCount), pageCount });
  }

  return (
    <>
      <Frame html={html} onScroll={reportPosition} />
      <SimulatedShareSheet />
    </>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: "hidden" },
  webView: { backgroundColor: "transparent" },
  paper: { position: "absolute", width: PAPER_WIDTH, transformOrigin: "top left" },
});
