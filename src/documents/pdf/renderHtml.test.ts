import { renderHtml } from './renderHtml';

test('escapes interpolated text', () => {
  const html = renderHtml`<p title="${'"x\''}">${'<b>&'}</p>`;

  expect(html.toString()).toBe('<p title="&quot;x&#39;">&lt;b&gt;&amp;</p>');
});

test('escapes text in an array and keeps nested markup', () => {
  const html = renderHtml`<p>${['<', renderHtml`<i>${'&'}</i>`]}</p>`;

  expect(html.toString()).toBe('<p>&lt;<i>&amp;</i></p>');
});

test('omits false and null and keeps zero', () => {
  expect(renderHtml`${false}${null}${0}`.toString()).toBe('0');
});
