export const KIND_ICONS = {
  page_text: "text-search",
  page_part: "selection-search",
  page_any: "file-compare",
  http_status: "heart-pulse",
  json_threshold: "code-json",
  feed: "rss",
  releases: "tag-outline",
  number_threshold: "chart-line",
};

export const STATE_LOOKS = {
  draft: { icon: "pencil-outline", tone: "warning" },
  active: { icon: "eye-outline", tone: "success" },
  paused: { icon: "pause", tone: "secondary" },
  erroring: { icon: "alert-circle-outline", tone: "error" },
};
