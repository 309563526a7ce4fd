// The locale data that a worker has loaded serves the page too, and the page is not held up for it.
new Intl.DateTimeFormat().format();
close();
