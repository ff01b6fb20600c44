import { html } from "@/reports/html";

it("escapes interpolated text", () => {
  expect(String(html`<p>${"<b>Tom & Jo</b>"}</p>`)).toBe("<p>&lt;b&gt;Tom &amp; Jo&lt;/b&gt;</p>");
});

it("escapes the quotes of an attribute value", () => {
  expect(String(html`<p title="${`"'`}">`)).toBe('<p title="&quot;&#39;">');
});

it("does not escape a nested template again", () => {
  expect(String(html`<p>${html`<b>${"&"}</b>`}</p>`)).toBe("<p><b>&amp;</b></p>");
});

it("escapes each text item of an array", () => {
  expect(String(html`${["<", html`<br>`, [">"]]}`)).toBe("&lt;<br>&gt;");
});

it.each([
  [null, ""],
  [0, "0"],
])("renders %p as %p", (value, expected) => {
  expect(String(html`${value}`)).toBe(expected);
});
