export default {
  tips: {
    change: {
      title: "Préparez la monnaie la veille",
      body: "Les premiers acheteurs paient surtout avec un billet de ¥1,000. Pour un livre à ¥500, prévoyez vingt pièces de ¥500 et dix billets de ¥1,000. Des prix par paliers de ¥100 ou ¥500 accélèrent la file. Notez la somme apportée comme fond de départ.",
    },
    display: {
      title: "Un stand lisible depuis l’allée",
      body: "Les passants ne regardent que quelques secondes. Dressez la nouveauté et affichez votre numéro de stand et vos prix assez grand pour être lus à deux mètres. Posez devant un exemplaire marqué «\u00a0À feuilleter\u00a0».",
    },
    queue: {
      title: "Rangez le billet en dernier",
      body: "Annoncez le total et laissez le billet sur le plateau jusqu’à avoir rendu la monnaie\u00a0: aucun doute sur la somme reçue. Sans espèces, vérifiez d’abord le paiement sur votre propre appareil. Si la file gêne vos voisins, prévenez l’organisation.",
    },
    signal: {
      title: "Ne comptez pas sur le réseau",
      body: "Dans un hall bondé, le réseau peut s’afficher sans rien transmettre. Avant de partir, ouvrez les réservations pour actualiser la liste et faites rejoindre la session à vos aides. La caisse fonctionne hors ligne, et les ventes partent au retour du réseau.",
    },
    consignment: {
      title: "Comptez le dépôt-vente à deux",
      body: "Convenez ensemble du nombre d’exemplaires, du prix et du règlement. Marquez l’article en dépôt-vente\u00a0: sa part des ventes s’affiche séparément. Saisissez la somme rendue en «\u00a0Reversement de dépôt-vente\u00a0» pour la sortir de votre solde.",
    },
    closing: {
      title: "Faites les comptes le jour même",
      body: "Avant de ranger, comptez la caisse et les exemplaires restants, puis comparez avec l’application. Saisissez trajets et envois sans attendre, et gardez les reçus. Exportez enfin une sauvegarde hors du téléphone. L’obligation de déclarer dépend de votre situation\u00a0: demandez aux impôts.",
    },
  },
};
