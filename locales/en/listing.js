export default {
  listing: {
    toggle: "List my circle",
    offHint: "Shows the details below in the sister app’s search.",
    onHint: "Listed. Turning this off deletes it from the server.",
    space: "Space number",
    description: "About your circle",
    images: "Menu images",
    imagesHint: "Up to {{max}}. Location data is removed.",
    addImage: "Add an image",
    removeImage: "Remove image {{n}}",
    update: "Update the listing",
    consentTitle: "List your circle in the sister app?",
    consentBody:
      "Your circle’s name, event and date, space number, description and chosen images are stored on our server, and anyone using the sister app can see them. Stock and sales are not sent. Turn the listing off at any time to delete it.",
    agree: "Agree and list",
    published: "Your circle is listed",
    withdrawn: "The listing is deleted",
  },
};
