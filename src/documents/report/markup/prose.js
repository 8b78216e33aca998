import {renderFootnote} from './parts';
import {markup} from './template';

function renderSubheading({title, note, summary}) {
  return markup`
    <div class="subheading">
      <h3>${title}</h3>
      <div class="secondary">${note}</div>
    </div>
    ${summary && markup`<h4>${summary}</h4>`}`;
}

/** Renders the headings that must stay on the page on which `block` starts. */
export function renderBlockHeadings(block) {
  const {type, heading, label, headline} = block;
  return [
    heading && renderSubheading(heading),
    type === 'passage' && [
      label && markup`<h3 class="passage-label">${label}</h3>`,
      headline && markup`<h4 class="passage-headline">${headline}</h4>`,
    ],
  ];
}

function renderParagraphs(paragraphs) {
  return paragraphs.map(paragraph => markup`<p>${paragraph}</p>`);
}

export function renderPassage({paragraphs, basis}) {
  return markup`<div class="passage">${renderParagraphs(paragraphs)}${renderFootnote(basis)}</div>`;
}

export function renderLetter({paragraphs, signature}) {
  return markup`
    <div class="letter">
      ${renderParagraphs(paragraphs)}
      ${signature && markup`<div class="signature">${signature}</div>`}
    </div>`;
}

export function renderFootnotes({notes}) {
  return notes.map(renderFootnote);
}

export function renderNotice({text}) {
  return markup`<div class="notice">${text}</div>`;
}
